import { api, limits, type ListPreview } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useEffect, useState } from 'react';
import { deleteLocalFile } from '@/features/media/device/localFiles';
import { call } from '@/lib/api';
import { ApiError } from '@/lib/apiError';
import { holdsNothing } from './draft/draft';

/** Pasted text, or a file. */
type Source = string | DocumentPickerAsset;
type Part = { sheet?: string; class?: string };

export interface PartQuestion {
  about: keyof Part;
  options: string[];
}

export interface ListReader {
  read: (source: Source) => void;
  reading: boolean;
  error: unknown;
  foundNothing: boolean;
  retry: () => void;
  /** Set while the teacher has to say which sheet, or which of the list's classes, is this class. */
  question?: PartQuestion;
  choose: (part: Part) => void;
  reset: () => void;
}

const UPLOAD_TIMEOUT_MS = 60_000;

function formOf({ uri, file, size = 0 }: DocumentPickerAsset): FormData {
  if (size > limits.rosterBytes) throw new ApiError('list_over_size', 413);
  const body = new FormData();
  // A browser hands over the file itself; React Native sends one from its address. Its name stays here.
  body.append(
    'file',
    file ?? ({ uri, name: 'list', type: 'application/octet-stream' } as unknown as Blob),
    'list',
  );
  return body;
}

function questionOf(
  { sheets = [], sheetMatches, classes, class: taken }: ListPreview,
  part: Part,
): PartQuestion | undefined {
  if (sheets.length > 1 && !sheetMatches && !part.sheet) return { about: 'sheet', options: sheets };
  return classes && !taken ? { about: 'class', options: classes } : undefined;
}

export function useListReader(classId: string, onRead: (list: ListPreview) => void): ListReader {
  const [source, setSource] = useState<Source>();
  // The picker's copy holds a whole class's numbers, so it is deleted as soon as it has been read.
  useEffect(() => () => void (typeof source === 'object' && deleteLocalFile(source.uri)), [source]);

  const { mutate, data, variables, ...reading } = useMutation({
    mutationFn: async ({ from, part }: { from: Source; part: Part }) =>
      call(api.previewInvitations, {
        params: { id: classId },
        query: { ...part, unconfirmed: 'include' },
        body: typeof from === 'string' ? { text: from } : formOf(from),
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
    onSuccess(list, { part }) {
      if (questionOf(list, part)) return;
      setSource(undefined);
      if (!holdsNothing(list)) onRead(list);
    },
  });

  return {
    read(from) {
      setSource(from);
      mutate({ from, part: {} });
    },
    reading: reading.isPending,
    error: reading.error,
    foundNothing: !!data && holdsNothing(data),
    retry: () => variables && mutate(variables),
    question: data && variables && questionOf(data, variables.part),
    choose: (part) => variables && mutate({ ...variables, part: { ...variables.part, ...part } }),
    reset() {
      reading.reset();
      setSource(undefined);
    },
  };
}
