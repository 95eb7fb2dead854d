import { useDevice, useToast } from './useServices';

export function useShareText(): (text: string) => Promise<void> {
  const device = useDevice();
  const { setToast } = useToast();
  return text =>
    device.shareText(text).catch(error => {
      console.warn('shareText failed', error);
      setToast({ message: "Couldn't share — try again" });
    });
}
