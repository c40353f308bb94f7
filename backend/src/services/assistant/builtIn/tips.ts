import type { Chapter } from '@cma/core/api/records.ts';
import type { Snapshot } from '@cma/core/api/sync.ts';
import { daysBetween } from '@cma/core/calendar/day.ts';
import { chaptersStanding, forecastFinish } from '@cma/core/progress/reports.ts';
import { bank } from '../../bank.ts';
import type { Inquiry } from '../inquiry.ts';
import { bulleted, inParagraphs, literal, type BuiltInAnswer } from './quote.ts';

const MEMORY_AIDS = 3;
const MOCK_DAYS = 45;
const MEMORY_AID = /\*\*Memory aid:?\*\*:? *(.+)/;

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;
const named = ({ title }: Chapter) => `**${literal(title)}**`;
const scoreOf = ({ practice }: Chapter) => `${practice.correct} of ${practice.total} right`;

function paceTip(snapshot: Snapshot): string | false {
  const { today, user, remainingMinutes } = snapshot;
  const { forecast } = forecastFinish(snapshot, today);
  if (today >= user.examDate) return false;
  if (forecast.kind === 'finished') return 'Your study is done, so give your hours to tests and revision.';
  if (forecast.kind === 'noData')
    return "You have no study recorded in the last 14 days. Begin with today's first task.";
  if (forecast.kind === 'dated' && forecast.date < user.examDate) {
    return `At ${counted(forecast.minutesPerDay, 'minute')} a day you finish ${counted(daysBetween(forecast.date, user.examDate), 'day')} before the exam. Hold that pace.`;
  }
  const needed = Math.ceil(remainingMinutes / daysBetween(today, user.examDate));
  return `At your present pace you finish after the exam. Finishing in time takes ${counted(needed, 'minute')} a day, so add hours or put the chapters with most marks first.`;
}

function memoryAidsOf(chapter: Chapter): string[] {
  const topic = bank.topic(chapter.topicId ?? '');
  return (topic ? bank.notes(topic) : []).flatMap(({ title, markdown }) => {
    const aid = MEMORY_AID.exec(markdown)?.[1];
    return aid ? [`**${title}** (${literal(chapter.title)}): ${aid}`] : [];
  });
}

/** Rules over the student's own record. With a tagged subject, only its chapters are looked at. */
export function giveTips({ subject }: Inquiry, snapshot: Snapshot): BuiltInAnswer {
  const { today, user, reviewsDue, streak } = snapshot;
  const chapters = snapshot.chapters.filter(({ subjectId }) => !subject || subjectId === subject.id);
  const weak = chaptersStanding(chapters, 'weak').slice(0, 2);
  const [strong] = chaptersStanding(chapters, 'strong');
  const begun = chapters
    .filter(({ status }) => status !== 'not_started')
    .sort((a, b) => (b.weightPercent ?? 0) - (a.weightPercent ?? 0));
  const untested = begun.find(({ practice }) => practice.total === 0);
  const daysLeft = daysBetween(today, user.examDate);

  const tips = [
    ...weak.map(
      (chapter) =>
        `${named(chapter)} is weak, with ${scoreOf(chapter)}. Read its notes, then take a short test with answers shown as you go.`,
    ),
    reviewsDue > 0 && `You have ${counted(reviewsDue, 'mistake')} due for review. Do the review before any new test.`,
    untested &&
      `You have begun ${named(untested)} but not tested it. Recalling a point fixes it better than reading it again.`,
    paceTip(snapshot),
    daysLeft > 0 &&
      daysLeft <= MOCK_DAYS &&
      `The exam is ${counted(daysLeft, 'day')} away. Sit a timed mock of each paper every week.`,
    strong && `${named(strong)} is strong, with ${scoreOf(strong)}. It needs only revision.`,
    streak > 1 && `Your streak is ${streak} days. On a busy day, part of a task keeps it.`,
  ].filter((tip) => typeof tip === 'string');

  const inNeed = [...new Set([...weak, ...(untested ? [untested] : []), ...begun, ...chapters])].filter(
    ({ topicId }) => topicId,
  );
  const aids = inNeed.slice(0, 8).flatMap(memoryAidsOf).slice(0, MEMORY_AIDS);
  const text = inParagraphs(
    'From your record and the built-in notes:',
    bulleted(tips),
    aids.length > 0 && `### Memory aids\n\n${bulleted(aids)}`,
  );
  return { text, topicId: inNeed[0]?.topicId ?? null };
}
