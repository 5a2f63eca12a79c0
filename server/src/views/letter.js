import escape from 'escape-html';

import { BRAND } from './brand.js';

const FONT = `font-family:Inter,-apple-system,'Segoe UI',Roboto,sans-serif`;

const paragraphHtml = (text) =>
  `<p style="margin:0 0 14px;font-size:15px;line-height:23px">${escape(text)}</p>`;

const highlightHtml = (text) =>
  `<p style="margin:0 0 14px;font-size:34px;font-weight:700;letter-spacing:6px">${escape(text)}</p>`;

const factHtml = ([label, value]) => `<tr>
  <td style="padding:6px 16px 6px 0;color:${BRAND.muted}">${escape(label)}</td>
  <td style="padding:6px 0;font-weight:600;text-align:right">${escape(value)}</td></tr>`;

const actionHtml = ({ label, url }) => `<a href="${escape(url)}" style="display:block;
  padding:17px;border-radius:18px;background:${BRAND.orange};color:${BRAND.ink};font-weight:700;
  text-align:center;text-decoration:none">${escape(label)}</a>`;

/** The one layout of mails and pages. Everything handed in is text, and is escaped here. */
export function letterHtml(locale, { title, highlight, paragraphs, facts = [], action }) {
  return `<!doctype html>
<html lang="${escape(locale)}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  ${action?.atOnce ? `<meta http-equiv="refresh" content="0;url=${escape(action.url)}">` : ''}
  <title>${escape(title)}</title>
</head>
<body style="margin:0;padding:24px;background:${BRAND.page};color:${BRAND.ink};${FONT}">
  <div style="max-width:480px;margin:auto;border-radius:24px;overflow:hidden">
    <div style="padding:24px;background:${BRAND.navy};color:${BRAND.white}">
      <div style="color:${BRAND.orange};font-size:12px;font-weight:700;letter-spacing:2px">
        PADDLEHATCH
      </div>
      <h1 style="margin:8px 0 0;font-size:24px;line-height:30px">${escape(title)}</h1>
    </div>
    <div style="padding:24px;background:${BRAND.white}">
      ${highlight ? highlightHtml(highlight) : ''}
      ${paragraphs.map(paragraphHtml).join('')}
      <table role="presentation" width="100%" style="font-size:14px">
        ${facts.map(factHtml).join('')}
      </table>
      ${action ? actionHtml(action) : ''}
    </div>
  </div>
</body>
</html>`;
}

export function letterText({ title, highlight, paragraphs, facts = [], action }) {
  const factLines = facts.map(([label, value]) => `${label}: ${value}`).join('\n');
  const actionLine = action && `${action.label}: ${action.url}`;
  return [title, highlight, ...paragraphs, factLines, actionLine, 'Paddlehatch']
    .filter(Boolean)
    .join('\n\n');
}
