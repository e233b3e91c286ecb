import { create } from 'zustand';

export interface ToastContent {
  kind: 'success' | 'error' | 'info';
  title: string;
  body?: string;
  action?: { label: string; run(): void };
}

interface ToastState {
  current?: ToastContent & { endsAt: number };
  /** The app, then each open sheet or dialog. The last one draws the toast. */
  layers: string[];
}

export const useToastStore = create<ToastState>(() => ({ layers: [] }));

export const dismissToast = (): void =>
  useToastStore.setState({ current: undefined });

/** Returns the function that takes it away. */
export const addToastLayer = (layer: string): (() => void) => {
  useToastStore.setState(({ layers }) => ({ layers: [...layers, layer] }));
  return () =>
    useToastStore.setState(({ layers }) => ({
      layers: layers.filter(other => other !== layer),
    }));
};
