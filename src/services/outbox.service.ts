export const keepOutboxMoving = (): (() => void) => () => {};
