import type { ReactElement } from 'react';
import { PlacePicker } from '../../../places/components/place-picker.component';
import { useHomePlaceViewModel } from './home-place.view-model';

export function HomePlaceScreen(): ReactElement {
  const { isSaving, saveHomePlace, closeScreen } = useHomePlaceViewModel();
  return (
    <PlacePicker
      title={isSaving ? 'Saving Home place…' : 'Home place'}
      onSelect={saveHomePlace}
      onClose={closeScreen}
    />
  );
}
