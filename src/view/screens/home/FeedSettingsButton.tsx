import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import {
  IconButton,
  ListRow,
  Sheet,
  Switch,
  useSheet,
} from '../../../design-system';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { feedPersonalizationChanged } from '../../../shared/redux/searchSlice';

const SWITCH_LABEL = 'Personalise my feed';

export function FeedSettingsButton(): ReactElement {
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const isPersonalized = useAppSelector(
    state => state.search.isFeedPersonalized,
  );

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        accessibilityLabel="Feed settings"
        variant="plain"
        onPress={sheet.open}
      />
      <Sheet {...sheet} title="Your feed">
        <ListRow
          title={SWITCH_LABEL}
          subtitle="Brands and types of item that you favourite appear sooner. Switch off to see the newest first."
          trailing={
            <Switch
              accessibilityLabel={SWITCH_LABEL}
              isOn={isPersonalized}
              onChange={isOn => dispatch(feedPersonalizationChanged(isOn))}
            />
          }
        />
      </Sheet>
    </>
  );
}
