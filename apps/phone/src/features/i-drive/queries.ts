import './error-words';
import { driversEndpoints } from '@carpool/contract/drivers/endpoints';
import type { DocumentKind, DriverDocument, Vehicle } from '@carpool/contract/drivers/schemas';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { api } from '../../api/client';
import { keptOffline } from '../../api/kept-offline';
import { useLiveAccount, useLiveEvent } from '../../api/live';
import { queryClient } from '../../api/query-client';
import { upload } from '../../api/upload';

const DOCUMENTS = ['driver', 'documents'];
const VEHICLES = ['driver', 'vehicles'];

const refreshDocuments = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: DOCUMENTS });

export function useDocuments(): UseQueryResult<DriverDocument[]> {
  return useQuery({
    queryKey: DOCUMENTS,
    queryFn: async ({ signal }) => (await api.listDocuments({ signal })).items,
    ...keptOffline,
  });
}

/** Brings in reviews as they are made, and those that were made while nothing listened. */
export function useLiveDocuments(): void {
  useLiveAccount(() => void refreshDocuments());
  useLiveEvent('documents_changed', () => void refreshDocuments());
  useEffect(
    () => () => void queryClient.invalidateQueries({ queryKey: DOCUMENTS, refetchType: 'none' }),
    [],
  );
}

/** The upload is abandoned if the component goes away. `progress` runs from 0 to 1. */
export function useSendDocument(
  kind: DocumentKind,
): UseMutationResult<DriverDocument, Error, Blob> & { progress: number } {
  const [progress, onProgress] = useState(0);
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);
  const mutation = useMutation({
    mutationFn(file: Blob) {
      onProgress(0);
      const { signal } = (running.current = new AbortController());
      return upload(driversEndpoints.uploadDocument, {
        fields: { kind },
        file,
        onProgress,
        signal,
      });
    },
    onSuccess: refreshDocuments,
  });
  return { ...mutation, progress };
}

const refreshVehicles = (): Promise<void> => queryClient.invalidateQueries({ queryKey: VEHICLES });

export function useVehicles(): UseQueryResult<Vehicle[]> {
  return useQuery({
    queryKey: VEHICLES,
    queryFn: async ({ signal }) => (await api.listVehicles({ signal })).items,
    ...keptOffline,
  });
}

export function useVehicleChange<Input, Reply>(
  mutationFn: (input: Input) => Promise<Reply>,
): UseMutationResult<Reply, Error, Input> {
  return useMutation({
    mutationFn,
    onSuccess: refreshVehicles,
    // No event tells of a change whose reply was lost.
    onError: () => void refreshVehicles(),
  });
}
