import Mustache from 'mustache';
import type { PaperSize } from '@services/documents';
import { usableArea } from '@services/paperSizes';
import { nameOfPatient } from '@text/describeCase';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { PAGINATE, PAGINATE_HASH } from './paginate';

// Mustache escapes {{this}}. Only markup that we have built goes in {{{this}}}.
const DOCUMENT = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; script-src '${PAGINATE_HASH}'">
<title>{{title}}</title>
<style>
  @page { size: {{paper.width}}pt {{paper.height}}pt; margin: 36pt 30pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { width: {{page.width}}pt; margin: 0 auto; -webkit-text-size-adjust: none; word-break: break-word; font: 8.5pt/1.3 Roboto, Helvetica, Arial, sans-serif; color: #000; }
  header { display: flex; margin-bottom: 3pt; font-size: 7.5pt; white-space: nowrap; }
  header b { flex: 1; padding-right: 8pt; overflow: hidden; text-overflow: ellipsis; }
  h1 { margin: 0 0 4pt; font-size: 13pt; text-align: center; text-transform: uppercase; }
  h2 { margin: 7pt 0 2pt; border-bottom: 0.7pt solid #000; font-size: 9pt; text-transform: uppercase; page-break-after: avoid; }
  p { margin: 0 0 3pt; }
  svg { display: block; width: 100%; page-break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; }
  tr, .whole { page-break-inside: avoid; }
  th, td { padding: 0.8pt 3pt 0.8pt 0; text-align: left; vertical-align: top; white-space: pre-line; }
  .facts { display: flex; flex-wrap: wrap; }
  .fact { display: flex; width: 100%; margin: 0; padding: 1pt 6pt 1pt 0; page-break-inside: avoid; }
  .fact b { flex: 1; white-space: pre-line; }
  .label { width: 27%; padding-right: 4pt; }
  .ruled th, .ruled td { height: 13pt; padding: 1pt 3pt; border: 0.5pt solid #000; }
  .tick { margin-right: 6pt; font-weight: normal; white-space: nowrap; display: inline-block; }
  .tick i { display: inline-block; width: 8pt; height: 8pt; margin-right: 2pt; border: 0.6pt solid #000; font: bold 7pt/7pt Arial, sans-serif; text-align: center; vertical-align: middle; }
  .blank { border-bottom: 0.5pt dotted #777; }
  .letter { font-size: 9pt; line-height: 1.15; }
  .back .fact { padding-top: 0.3pt; padding-bottom: 0.3pt; }
  .back .short { width: 50%; }
  .back .short .label { width: 54.6%; }
  .back .thirds .short { width: 33%; }
  .back .thirds .short .label { width: auto; }
  .ruled tr > :first-child { width: 1%; white-space: nowrap; }
  .spaced { margin-top: 14pt; }
  .right { text-align: right; }
  .account th:last-child { width: 24%; }
  .centred { text-align: center; }
  .signature { width: 40%; margin: 6pt 0 0 auto; text-align: center; }
  .signature b { display: block; margin-top: 26pt; border-top: 0.5pt solid #000; }
  .signatures { display: flex; justify-content: flex-end; }
  .signatures .signature { width: 36%; margin: 0 0 0 10pt; }
  .signatures .facts { flex: 1; min-width: 50%; }
  .signatures .label { width: auto; align-self: flex-end; }
  .form { font-size: 8pt; line-height: 1.2; }
  .form h1 { margin: 0; font-size: 12pt; }
  .form h2 { margin: 3pt 0 1pt; font-size: 8pt; }
  h3 { margin: 1pt 0 0; font-size: 7.5pt; font-style: italic; }
  .form p { margin: 0; }
  .form .ruled th, .form .ruled td { height: 11pt; padding: 0.3pt 3pt; }
  .form .signature b { margin-top: 20pt; }
  .even th { width: 13%; white-space: nowrap; }
  .heading span { margin-right: 10pt; }
  .entries { display: flex; flex-wrap: wrap; font-size: 7.5pt; }
  .entries p { padding-right: 3pt; }
  .certificate { font-size: 10.5pt; line-height: 1.5; }
  .certificate h2, .certificate .signatures { margin-top: 14pt; }
  .certificate .signature b { min-height: 1em; margin-top: 48pt; }
  .letterhead { margin-bottom: 8pt; border-bottom: 2.5pt double #000; font-size: 9pt; text-align: center; }
  .letterhead b { font-size: 14pt; text-transform: uppercase; }
  .run-on, .run-on * { white-space: normal !important; }
  section + section { page-break-before: always; }
</style>
</head>
<body data-page-height="{{pageHeightPx}}">
{{#pages}}<section><header><b>{{patient}}</b><span>{{pageWord}} <span class="page-number"></span></span></header>{{{.}}}</section>{{/pages}}
<script>{{{script}}}</script>
</body>
</html>`;

const PIXELS_PER_POINT = 96 / 72;

/**
 * Each of `pages` starts a new sheet and runs on over as many as it needs. Every sheet has her name
 * and its number. The document loads nothing, so it prints with no signal.
 */
export function htmlDocument(
  title: string,
  pages: string[],
  { labour, locale: { words, language } }: DocumentData,
  paper: PaperSize,
): string {
  const page = usableArea(paper);
  return Mustache.render(DOCUMENT, {
    title,
    pages,
    paper,
    page,
    pageHeightPx: Math.floor(page.height * PIXELS_PER_POINT),
    patient: joinParts([nameOfPatient(labour.case, words), labour.case.mrn]),
    pageWord: words.papers.page,
    language,
    script: PAGINATE,
  });
}
