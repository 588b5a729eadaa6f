import type { Cue } from '@carpool/rules/guidance-cue';
import type { RouteStep } from '@carpool/rules/route-step';
import { currentFormat } from '../../i18n/format';
import { t } from './words';

const midSentence = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);

/** "Turn left", without the street. */
export function actionText({ manoeuvre, exit = 0 }: RouteStep): string {
  const nth = manoeuvre === 'roundabout' && t('nths').split(' ')[exit - 1];
  return nth ? t('roundaboutExit', { nth }) : t(manoeuvre);
}

/** In round figures and whole words, since speech engines misread abbreviations. */
function spokenDistance(distanceM: number): string {
  const stepM = distanceM < 300 ? 50 : distanceM < 1000 ? 100 : distanceM < 3000 ? 500 : 1000;
  const roundedM = Math.round(distanceM / stepM) * stepM;
  if (roundedM < 1000) return t('metres', { amount: roundedM });
  const count = roundedM / 1000;
  return t('kilometres', { count, amount: currentFormat().number(count, count % 1 ? 1 : 0) });
}

export function cueText({ stage, step, distanceM, then }: Cue): string {
  const distance = spokenDistance(distanceM);
  if (stage === 'continue') return t('continue', { distance });
  const action = actionText(step);
  if (stage === 'act') {
    return then ? t('andThen', { action, next: midSentence(actionText(then)) }) : action;
  }
  const named = step.street ? t('onto', { action, street: step.street }) : action;
  return t('ahead', { distance, action: midSentence(named) });
}
