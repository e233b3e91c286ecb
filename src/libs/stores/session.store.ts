import { create } from 'zustand';

export const useSessionStore = create<{ token: string | null }>(() => ({
  token: null,
}));
