import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, Sheet, SheetHost } from '..';
import { buildTestApp } from '../../../../test/factories/services.factory';
import { pressButton, renderComponent } from '../../../../test/render';

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SheetHost>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet label="Options" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </SheetHost>
  );
}

beforeEach(async () => {
  await renderComponent(<ScreenWithSheet />, await buildTestApp());
  await pressButton('Open');
});

it("closes on the screen reader's escape gesture", async () => {
  fireEvent(await screen.findByLabelText('Options'), 'accessibilityEscape');

  expect(screen.queryByLabelText('Options')).not.toBeOnTheScreen();
});

it('hides the screen behind it without relying on aria-modal', () => {
  const [hiddenView] = screen.root.findAllByProps({ 'aria-hidden': true });

  expect(hiddenView?.findAllByProps({ label: 'Open' })).toHaveLength(1);
});

it('exposes the screen again after it closes', async () => {
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});
