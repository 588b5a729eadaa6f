import { usePreventRemove } from '@react-navigation/native';
import { common } from '../i18n/words';
import { confirm } from './confirm';
import { useNavigation } from './navigation';

/** Asks before the screen is left while it holds typed text that was not sent. */
export function useDiscardGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      title: common('discardTitle'),
      body: common('discardBody'),
      confirmLabel: common('discard'),
      cancelLabel: common('stay'),
      destructive: true,
    }).then((leave) => leave && navigation.dispatch(data.action));
  });
}
