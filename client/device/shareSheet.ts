import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

const invitationFile = (): File => new File(Paths.cache, 'invitation.txt');

export const shareSheet = {
  /** expo-sharing takes files only. False when the phone cannot share. */
  async offer(text: string, title: string): Promise<boolean> {
    try {
      if (!(await isAvailableAsync())) return false;
      const file = invitationFile();
      await file.write(text);
      await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text', dialogTitle: title });
      return true;
    } catch {
      return false;
    }
  },

  /** The file must outlast the sheet, since the chosen app may read it later. */
  forget(): void {
    const file = invitationFile();
    if (file.exists) file.delete();
  },
};
