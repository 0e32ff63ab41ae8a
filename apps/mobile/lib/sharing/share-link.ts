import { isAvailableAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Offers a link in the system's share sheet. It gives false in a browser that has none. */
export async function shareLink(message: string, url: string): Promise<boolean> {
  if (!(await isAvailableAsync())) return false;
  return Share.share({ message: `${message} ${url}` }).then(
    () => true,
    // A browser rejects when its sheet is closed, too.
    (error: Error) => error.name === 'AbortError',
  );
}
