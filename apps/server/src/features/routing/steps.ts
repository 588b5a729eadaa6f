import type { Manoeuvre, RouteStep } from '@carpool/rules/route-step';

export interface ValhallaManoeuvre {
  type: number;
  time: number;
  begin_shape_index: number;
  street_names?: string[];
  roundabout_exit_count?: number;
}

const ROUNDABOUT_EXIT = 27;

/** By the numbers of `Maneuver.Type` in Valhalla's directions.proto. Any other goes straight on. */
const TYPES: Partial<Record<Manoeuvre, number[]>> = {
  depart: [1, 2, 3],
  arrive: [4, 5, 6],
  slight_right: [9],
  right: [10],
  sharp_right: [11],
  u_turn: [12, 13],
  sharp_left: [14],
  left: [15],
  slight_left: [16],
  keep_right: [18, 20, 23],
  keep_left: [19, 21, 24],
  roundabout: [26],
};
const MANOEUVRES = new Map(
  Object.entries(TYPES).flatMap(([name, types]) => types.map((type) => [type, name as Manoeuvre])),
);

/** A roundabout becomes one step, which names the road that leaves it. */
export function toSteps(manoeuvres: ValhallaManoeuvre[], slowdown: number): RouteStep[] {
  const steps: RouteStep[] = [];
  for (const { type, time, begin_shape_index, street_names, roundabout_exit_count } of manoeuvres) {
    const [last, street, durationS] = [
      steps.at(-1),
      street_names?.[0],
      Math.round(time * slowdown),
    ];
    if (type === ROUNDABOUT_EXIT && last?.manoeuvre === 'roundabout') {
      Object.assign(last, { street, durationS: last.durationS + durationS });
      continue;
    }
    steps.push({
      manoeuvre: type === ROUNDABOUT_EXIT ? 'slight_right' : (MANOEUVRES.get(type) ?? 'straight'),
      geometryIndex: begin_shape_index,
      durationS,
      street,
      exit: roundabout_exit_count || undefined,
    });
  }
  return steps;
}
