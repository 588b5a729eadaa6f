import type { Place } from '@carpool/rules/place';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { receivePlaces } from '../places/queries';

/** A manager's write. Screens show its wish only while it is pending, so a failure reverts itself. */
export function useStationChange<Input = void>(
  send: (input: Input) => Promise<Place | { place: Place }>,
): UseMutationResult<void, Error, Input> {
  return useMutation({
    async mutationFn(input) {
      const reply = await send(input);
      receivePlaces(['place' in reply ? reply.place : reply]);
    },
  });
}
