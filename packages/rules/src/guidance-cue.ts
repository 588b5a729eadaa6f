import type { Outlook, PlannedStep } from './guidance-plan';

/** In order: "Continue for 12 km", "In 400 m, turn left", "Turn left". */
const STAGES = ['continue', 'prepare', 'act'] as const;
type Stage = (typeof STAGES)[number];

/** Something to say aloud. */
export interface Cue extends Outlook {
  stage: Stage;
}

/** Warnings come a fixed time ahead, and never nearer than a distance. */
const PREPARE = { aheadS: 35, leastM: 300 };
const ACT = { aheadS: 6, leastM: 50 };
const LONG_STRETCH_M = 2000;
/** Any nearer to the final call, and the two sentences would overlap. */
const SENTENCE_S = 5;

function stageAt(distanceM: number, step: PlannedStep, speedMs: number): Stage | null {
  const actM = Math.max(ACT.leastM, speedMs * ACT.aheadS);
  if (distanceM <= actM) return step.manoeuvre === 'arrive' ? null : 'act';
  if (distanceM <= actM + speedMs * SENTENCE_S) return null;
  if (distanceM <= Math.max(PREPARE.leastM, speedMs * PREPARE.aheadS)) return 'prepare';
  return 'continue';
}

/** What to say now, given the last thing said. Each stage of a manoeuvre is spoken at most once. */
export function nextCue(said: Cue | null, outlook: Outlook, speedMs: number): Cue | null {
  const stage = stageAt(outlook.distanceM, outlook.step, speedMs);
  if (!stage) return null;
  if (said?.step === outlook.step && STAGES.indexOf(stage) <= STAGES.indexOf(said.stage)) {
    return null;
  }
  // A short stretch is not worth a sentence, except as the first word of the journey.
  if (stage === 'continue' && said && outlook.distanceM < LONG_STRETCH_M) return null;
  return { ...outlook, stage };
}
