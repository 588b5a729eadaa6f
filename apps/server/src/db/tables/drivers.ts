export interface DriversTables {
  documents: {
    id: string;
    ownerId: string;
    kind: 'licence' | 'id_card' | 'registration';
    status: 'pending' | 'approved' | 'rejected';
  };
}
