import type { DocumentFormat } from '@school-family/contract';
import CFB from 'cfb';
import JSZip from 'jszip';
import { Refusal } from '../../media/decoding/task.ts';

const COMPOUND_FILE = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1';

/** The entry that only a file of that format has at its top level. */
const COMPOUND_ENTRIES = {
  hwp: '/FileHeader',
  doc: '/WordDocument',
  xls: '/Workbook',
  ppt: '/PowerPoint Document',
};
const ZIP_ENTRIES = {
  hwpx: 'Contents/header.xml',
  docx: 'word/document.xml',
  xlsx: 'xl/workbook.xml',
  pptx: 'ppt/presentation.xml',
};

function formatWith(
  entries: Record<string, string>,
  find: (name: string) => unknown,
): DocumentFormat | undefined {
  return Object.entries(entries).find(([, name]) => find(name))?.[0] as DocumentFormat | undefined;
}

function identifyCompound(bytes: Buffer): DocumentFormat | undefined {
  const container = CFB.parse(bytes);
  if (CFB.find(container, '/EncryptedPackage')) throw new Refusal('document_locked');
  return formatWith(COMPOUND_ENTRIES, (name) => CFB.find(container, name));
}

async function identifyZip(bytes: Buffer): Promise<DocumentFormat | undefined> {
  const zip = await JSZip.loadAsync(bytes);
  const hasMacros = zip.file(/vbaProject\.bin$/).length > 0;
  return hasMacros ? undefined : formatWith(ZIP_ENTRIES, (name) => zip.file(name));
}

/** By content alone. */
export async function identify(bytes: Buffer): Promise<DocumentFormat | undefined> {
  const head = bytes.toString('latin1', 0, 1024);
  if (head.startsWith(COMPOUND_FILE)) return identifyCompound(bytes);
  if (head.startsWith('PK\x03\x04')) return identifyZip(bytes);
  // Hangul 97's format, and the XML that government systems save under the same extension.
  if (head.startsWith('HWP Document File V3') || head.includes('<HWPML')) return 'hwp';
  return head.includes('%PDF-') ? 'pdf' : undefined;
}
