let offsetMs = 0;

export const noteServerTime = (epochMs: number): void => {
  offsetMs = epochMs - Date.now();
};

export const serverNow = (): Date => new Date(Date.now() + offsetMs);
