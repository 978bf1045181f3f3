import { api, limits, type ListPreview } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useEffect, useState } from 'react';
import { toast } from '@/components';
import { deleteLocalFile } from '@/features/media/device/localFiles';
import { call } from '@/lib/api';
import { ApiError } from '@/lib/apiError';
import { holdsNothing } from './draft/draft';

export interface ListFileReader {
  pick: () => Promise<void>;
  reading: boolean;
  error: unknown;
  foundNothing: boolean;
  retry: () => void;
  /** Set while the teacher has to say which sheet is this class. */
  sheets?: string[];
  chooseSheet: (sheet: string) => void;
  cancel: () => void;
}

const UPLOAD_TIMEOUT_MS = 60_000;

async function preview(
  classId: string,
  { uri, file, size = 0 }: DocumentPickerAsset,
  sheet?: string,
): Promise<ListPreview> {
  if (size > limits.rosterBytes) throw new ApiError('list_over_size', 413);
  const body = new FormData();
  // A browser hands over the file itself; React Native sends one from its address. Its name stays here.
  body.append(
    'file',
    file ?? ({ uri, name: 'list', type: 'application/octet-stream' } as unknown as Blob),
    'list',
  );
  return call(api.previewInvitations, {
    params: { id: classId },
    query: { sheet },
    body,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
}

export function useListFile(classId: string, onRead: (list: ListPreview) => void): ListFileReader {
  const [file, setFile] = useState<DocumentPickerAsset>();
  const [sheets, setSheets] = useState<string[]>();
  // The picker's copy holds a whole class's numbers, so it goes as soon as it has served.
  useEffect(() => () => file && deleteLocalFile(file.uri), [file]);

  const reading = useMutation({
    mutationFn: ({ picked, sheet }: { picked: DocumentPickerAsset; sheet?: string }) =>
      preview(classId, picked, sheet),
    onSuccess(list, { sheet }) {
      if (sheet === undefined && (list.sheets?.length ?? 0) > 1) return setSheets(list.sheets);
      setFile(undefined);
      if (!holdsNothing(list)) onRead(list);
    },
  });

  return {
    async pick() {
      // Any type: Android calls a CSV or vCard by many names, and the server says what to do with an .hwp.
      const result = await getDocumentAsync({ base64: false }).catch((error: unknown) => toast.error(error));
      const picked = result?.assets?.[0];
      if (!picked) return;
      setFile(picked);
      reading.mutate({ picked });
    },
    reading: reading.isPending,
    error: reading.error,
    foundNothing: !!reading.data && holdsNothing(reading.data),
    retry: () => reading.variables && reading.mutate(reading.variables),
    sheets,
    chooseSheet(sheet) {
      setSheets(undefined);
      if (file) reading.mutate({ picked: file, sheet });
    },
    cancel() {
      setSheets(undefined);
      setFile(undefined);
    },
  };
}
