import { listReports, type QuestionReport } from '../../database/repositories/questions.ts';
import type { Db } from '../../database/tables.ts';

/** One line with no control or direction codes, so that typed text can neither drive a terminal nor forge a field. */
const inert = (text: string) => text.replace(/\s+/g, ' ').replace(/[\p{Cc}\p{Bidi_Control}]/gu, '\uFFFD');

function describe(report: QuestionReport): string {
  const builtIn = report.itemId ?? report.topicId;
  const source = builtIn === null ? 'the model' : `built-in ${builtIn}`;
  const options = report.options.map((option, index) => {
    const marks = [index === report.correctIndex && '[key]', index === report.chosenIndex && '[chosen]'];
    return [`${index + 1}.`, ...marks.filter(Boolean), option].join(' ');
  });
  return [
    `${report.reportedAt} ${report.reason}, from ${source}`,
    `Chapter: ${report.chapterTitle} (${report.level})`,
    ...(report.detail ? [`Student: ${report.detail}`] : []),
    `Question: ${report.stem}`,
    ...options,
    `Working: ${report.explanation}`,
  ]
    .map(inert)
    .join('\n  ');
}

/** The newest reports, as text for the curator's terminal. */
export async function describeReports(db: Db, limit: number): Promise<string> {
  const reports = await listReports(db, limit + 1);
  if (reports.length === 0) return 'No question has been reported.';
  const more = reports.length > limit ? ['There are older reports. Raise --limit to see them.'] : [];
  return [...reports.slice(0, limit).map(describe), ...more].join('\n\n');
}
