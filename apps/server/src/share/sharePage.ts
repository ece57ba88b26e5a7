import { createHash } from 'node:crypto';

import type { Lang } from '@lts/protocol';
import escapeHtml from 'escape-html';

import type { SharedLine } from './shares';

const WORDS = {
  en: {
    title: 'Shared conversation',
    about: 'Transcribed and translated by machine, so it may hold mistakes. No audio was recorded.',
    keyWords: 'Key words, not a translation',
    goneTitle: 'This link does not work',
    gone: 'It was revoked, or part of the address is missing. Ask the sender for a new one.',
  },
  ja: {
    title: '共有された会話',
    about: '機械による文字起こしと翻訳のため、誤りを含むことがあります。音声は録音されていません。',
    keyWords: 'キーワード（翻訳ではありません）',
    goneTitle: 'このリンクは使えません',
    gone: '取り消されたか、アドレスの一部が欠けています。送った人に新しいリンクを頼んでください。',
  },
  zh: {
    title: '分享的对话',
    about: '内容由机器转写和翻译，可能有误。没有录制任何音频。',
    keyWords: '关键词（不是翻译）',
    goneTitle: '此链接无法使用',
    gone: '链接已被撤销，或地址不完整。请向发送者索取新链接。',
  },
} satisfies Record<Lang, Record<string, string>>;

const STYLE = `
body { max-width: 40rem; margin: 0 auto; padding: 24px 16px; background: #fff; color: #0f172a;
  font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere }
h1 { margin: 0 0 4px; font-size: 1.5rem; line-height: 1.3 }
p { margin: 0; white-space: pre-wrap }
ol { margin: 24px 0 0; padding: 0; list-style: none }
li { margin-bottom: 12px; padding: 12px 16px; border: 1px solid #e2e8f0; border-radius: 16px;
  background: #f8fafc; content-visibility: auto; contain-intrinsic-size: auto 4rem }
.muted { color: #475569 }
small { display: block; margin-top: 4px; color: #1d4ed8; font-size: .75rem; font-weight: 700 }`;

const styleHash = createHash('sha256').update(STYLE).digest('base64');

export const SHARE_PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; style-src 'sha256-${styleHash}'; frame-ancestors 'none'`,
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
};

/** A share names no languages, yet Japanese and Chinese draw the same characters differently. */
function langOfScript(text: string): Lang {
  if (/[\p{Script=Hiragana}\p{Script=Katakana}]/u.test(text)) return 'ja';
  return /\p{Script=Han}/u.test(text) ? 'zh' : 'en';
}

function lineHtml({ text, translation, by }: SharedLine, lang: Lang): string {
  const original = `<p lang="${langOfScript(text)}">${escapeHtml(text)}</p>`;
  if (!translation) return `<li>${original}</li>`;
  const label = by === 'dictionary' ? `<small>${WORDS[lang].keyWords}</small>` : '';
  const meaning = `<p class="muted" lang="${langOfScript(translation)}">${escapeHtml(translation)}</p>`;
  return `<li>${original}${label}${meaning}</li>`;
}

/** With no lines, the page of a link that is gone. The labels are in the visitor's language. */
export function sharePage(lines: SharedLine[] | null, acceptLanguage = ''): string {
  const lang = (/(?:^|,)\s*(ja|en|zh)\b/.exec(acceptLanguage)?.[1] ?? 'en') as Lang;
  const words = WORDS[lang];
  const title = lines ? words.title : words.goneTitle;
  return `<!doctype html>
<html lang="${lang}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<title>${title}</title>
<style>${STYLE}</style>
<main>
<h1>${title}</h1>
<p class="muted">${lines ? words.about : words.gone}</p>
${lines ? `<ol>${lines.map((line) => lineHtml(line, lang)).join('\n')}</ol>` : ''}
</main>
</html>`;
}
