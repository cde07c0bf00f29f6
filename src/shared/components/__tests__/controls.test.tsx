import { fireEvent, screen } from '@testing-library/react-native';
import { AppText, AvatarStack, Button } from '..';
import { buildTestApp } from '../../../../test/factories/services.factory';
import { renderComponent } from '../../../../test/render';
import { ColorSchemeOverride, themes } from '../../theme';

it.each([{ isDisabled: true }, { isLoading: true }])(
  'ignores a press on a button with %j',
  async props => {
    const onPress = jest.fn();
    await renderComponent(
      <Button label="Save" onPress={onPress} {...props} />,
      await buildTestApp(),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  },
);

it('replaces the third and later avatars with a count', async () => {
  await renderComponent(
    <AvatarStack names={['Mum', 'Jo', 'Sam', 'Alex']} />,
    await buildTestApp(),
  );

  expect(screen.root).toHaveTextContent('MJ+2');
});

it('applies an overridden colour scheme', async () => {
  await renderComponent(
    <ColorSchemeOverride value="dark">
      <AppText>Are you OK?</AppText>
    </ColorSchemeOverride>,
    await buildTestApp(),
  );

  expect(screen.getByText('Are you OK?')).toHaveStyle({
    color: themes.dark.colors.textPrimary,
  });
});
