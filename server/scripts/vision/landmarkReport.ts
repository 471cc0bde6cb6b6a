import { getMean } from '../../src/analysis/vision/statistics';
import { createDrawnEye } from '../../src/analysis/vision/traits/drawnEye';
import { getLidError, readReferenceLids } from './londonLandmarks';
import type { ReportRow } from './metrics';
import type { AcceptedSample } from './samples';

/** Compares the drawn upper lids of neutral London photos with the human-placed ones. */
export async function reportLidError(samples: AcceptedSample[]): Promise<ReportRow[]> {
  const people = await Promise.all(
    samples.map(async ({ filePath, ethnicity, features }) => {
      const referenceLids = await readReferenceLids(filePath);
      const errors = features.eyes.map((eye) =>
        getLidError(referenceLids[eye.side], createDrawnEye(eye, false).upperLidPoints),
      );
      return { ethnicity, error: getMean(errors) };
    }),
  );
  const createRow = (group: string, members: typeof people, target: string) => ({
    measure: `Upper-lid error in % of eye width, ${group}`,
    result: getMean(members.map(({ error }) => error)).toFixed(2),
    samples: String(members.length),
    target,
  });
  const ethnicities = [...new Set(people.map(({ ethnicity }) => ethnicity))];
  return [
    createRow('all', people, '<= 1.8'),
    ...ethnicities.map((name) =>
      createRow(
        `${name}`,
        people.filter(({ ethnicity }) => ethnicity === name),
        '<= 2.2',
      ),
    ),
  ];
}
