import type { DocumentKind, DocumentStatus, VehicleInput } from '@carpool/contract/drivers/schemas';
import type { Generated } from 'kysely';

export interface DriversTables {
  vehicles: VehicleInput & { id: Generated<string>; ownerId: string; createdAt: string };
  documents: {
    id: Generated<string>;
    ownerId: string;
    kind: DocumentKind;
    /** Null once the image has been erased. */
    filePath: string | null;
    status: DocumentStatus;
    reason: string | null;
    createdAt: string;
    reviewedAt: string | null;
  };
}
