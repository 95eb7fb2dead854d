import { BACKUP_LIMIT_TEXT } from './format';

const MESSAGES = {
  foreign: "This file isn't a Tarebook backup.",
  newer:
    'This backup was made by a newer version of Tarebook. Update the app to restore it.',
  truncated:
    'This backup is cut short. Copy the whole file again, or use another backup.',
  damaged: 'This backup is damaged.',
  tooLarge: `This file is larger than any Tarebook backup (${BACKUP_LIMIT_TEXT}).`,
};

/** Aborts reading a backup. `message` is user-facing. */
export class BackupError extends Error {
  constructor(code: keyof typeof MESSAGES, detail?: string) {
    super(detail ? `${MESSAGES[code]} ${detail}.` : MESSAGES[code]);
    this.name = 'BackupError';
  }
}
