// Posts notifications where allowed, and sends each response to the service
// that posted it. An id is a subject and its details, joined by colons.

import type {
  Note,
  NoteResponse,
  Notifier,
} from '../../platform/notifications/types';
import type { PermissionService } from './permissions';

type ResponseHandler = (
  action: string,
  details: string[]
) => void | Promise<unknown>;

export function createNotificationService(
  notifier: Notifier,
  permissions: PermissionService
) {
  const handlers = new Map<string, ResponseHandler>();

  return {
    async post(note: Note): Promise<void> {
      if (permissions.isGranted('notifications')) await notifier.post(note);
    },
    cancel: (id: string) => notifier.cancel(id),
    handle(subject: string, handler: ResponseHandler): void {
      handlers.set(subject, handler);
    },
    async respond({ id, action }: NoteResponse): Promise<void> {
      const [subject = '', ...details] = id.split(':');
      await handlers.get(subject)?.(action, details);
    },
  };
}

export type NotificationService = ReturnType<typeof createNotificationService>;
