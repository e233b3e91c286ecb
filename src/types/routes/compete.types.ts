export type CompeteParams = {
  Race: { id: string };
};
