// The sprite folder, kept as base64 by path, and a capture that works in a
// browser, where react-native-view-shot loses transparency.

import type { SpriteFiles } from '@pawchime/mobile/src/platform/sprites/types';
import { CAT_SIZE } from '@pawchime/shared/cats/look';
import type { Host } from './host';

function paintPaths(view: Element): string {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = CAT_SIZE;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser has no canvas');
  view.querySelectorAll('path').forEach(path => {
    context.fillStyle = path.getAttribute('fill') ?? '';
    context.fill(new Path2D(path.getAttribute('d') ?? ''));
  });
  return canvas.toDataURL().replace('data:image/png;base64,', '');
}

export function createSpritesStandIn({ remember }: Host) {
  const files = remember<Record<string, string>>('sprites', {});

  const adapter: SpriteFiles = {
    // In a browser, a view is an element.
    capture: async view => paintPaths(view as unknown as Element),

    async read(path) {
      const file = files.get()[path];
      if (file === undefined) throw new Error(`No such file: ${path}`);
      return Uint8Array.from(atob(file), byte => byte.charCodeAt(0));
    },

    async write(path, bytes) {
      const text = Array.from(bytes, byte => String.fromCharCode(byte));
      files.set({ ...files.get(), [path]: btoa(text.join('')) });
    },

    list: async () => Object.keys(files.get()),

    async remove(path) {
      const { [path]: removed, ...others } = files.get();
      files.set(others);
    },
  };
  return { adapter, files };
}
