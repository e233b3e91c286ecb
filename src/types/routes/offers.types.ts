export type OfferParams = {
  OfferDetail: { id: string };
  MyOffers: undefined;
};
