export interface PlacesTables {
  managerLinks: { userId: string; placeId: string };
}
