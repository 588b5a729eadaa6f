import type {
  DocumentKind,
  DriverDocument,
  Vehicle,
  VehicleInput,
} from '@carpool/contract/drivers/schemas';
import sharp from 'sharp';
import type { TestUser } from './clients';

export const VEHICLE: VehicleInput = {
  make: 'Toyota',
  model: 'Corolla',
  colour: 'Gris',
  plate: 'AB 1234 RB',
  seats: 5,
};

export const photo = (width = 64, height = 40): Promise<Buffer> =>
  sharp({ create: { width, height, channels: 3, background: '#2EC4B6' } })
    .jpeg()
    .toBuffer();

export async function uploadDocument(
  user: TestUser,
  kind: DocumentKind = 'licence',
  bytes?: Buffer,
): Promise<DriverDocument> {
  const file = new Blob([new Uint8Array(bytes ?? (await photo()))], { type: 'image/jpeg' });
  return user.api.uploadDocument({ body: { kind }, file });
}

export type TestDriver = TestUser & { licence: DriverDocument; vehicle: Vehicle };

/** Gives a user all that publishing takes, through the API: an approved licence and a vehicle. */
export async function makeDriver(
  user: TestUser,
  admin: TestUser,
  vehicle: Partial<VehicleInput> = {},
): Promise<TestDriver> {
  const { id } = await uploadDocument(user);
  return {
    ...user,
    licence: await admin.api.reviewDocument({ params: { id }, body: { status: 'approved' } }),
    vehicle: await user.api.createVehicle({ body: { ...VEHICLE, ...vehicle } }),
  };
}
