import type { Readiness } from '../api/practiceOverview.ts';
import type { Chapter } from '../api/records.ts';
import { totalShare, withShares } from '../practice/mock.ts';
import { percentOf, standingOf } from '../practice/scoring.ts';

const WEAKEST_SHOWN = 3;

/** How one paper stands, from its chapters' recent answers. Accuracy is over the tested chapters, weighted by marks. */
export function paperReadiness(chapters: Chapter[], recent: Readiness['recent']) {
  const tallies = new Map(recent.map((tally) => [tally.chapterId, tally]));
  const tested = withShares(chapters).flatMap(({ id, title, share }) => {
    const tally = tallies.get(id);
    return tally ? [{ ...tally, title, share, lost: share * (1 - tally.correct / tally.total) }] : [];
  });
  const testedShare = totalShare(tested);
  const lost = tested.reduce((sum, chapter) => sum + chapter.lost, 0);
  return {
    accuracyPercent: tested.length === 0 ? null : percentOf(testedShare - lost, testedShare),
    untestedPercent: 100 - percentOf(testedShare, 1),
    /** Those that lose the most marks. */
    weakest: tested
      .filter(({ correct, total }) => standingOf(correct, total) !== 'strong')
      .sort((a, b) => b.lost - a.lost)
      .slice(0, WEAKEST_SHOWN),
  };
}
