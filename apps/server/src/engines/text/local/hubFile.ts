import type { HubModel } from '../../models/hub';

const PINNED_SHA256: Record<string, string> = {
  'tencent/Hy-MT2-1.8B-GGUF/Hy-MT2-1.8B-Q4_K_M.gguf':
    'dc5f44fcf1fa496ee7ad725982c0c8c553a4de00259b53af84c4b89fb0c06699',
};

const HUB_FILE =
  /^(?:hf:|https:\/\/huggingface\.co\/)?(?<repo>\w[\w.-]*\/\w[\w.-]*)\/(?:(?:resolve|blob)\/(?<revision>[\w.-]+)\/)?(?<file>(?:\w[\w.-]*\/)*\w[\w.-]*\.gguf)(?:\?.*)?$/;

export interface HubFile {
  model: HubModel;
  file: string;
}

/** Reads `owner/repo/file.gguf`, or the file's address as a browser shows it. */
export function readHubFile(source: string): HubFile | null {
  const { repo, revision = 'main', file } = HUB_FILE.exec(source)?.groups ?? {};
  if (!repo || !file) return null;
  const files = { [file]: PINNED_SHA256[`${repo}/${file}`] ?? null };
  return { model: { repo, revision, files }, file };
}
