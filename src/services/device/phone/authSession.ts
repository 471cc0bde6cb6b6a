import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';

export async function openAuthSession(url: string): Promise<string | null> {
  let returnUrl: string | null = null;
  const subscription = Linking.addEventListener('url', (event) => {
    returnUrl = event.url;
    // On Android the link has already closed the browser. Both platforms then call onClose.
    closeBrowser();
  });
  try {
    await new Promise<void>((resolve, reject) => {
      openBrowser(url, { dismissButtonStyle: 'cancel', onClose: resolve }).catch(reject);
    });
    return returnUrl;
  } finally {
    subscription.remove();
  }
}
