import { act, screen } from '@testing-library/react-native';
import {
  buildPlace,
  buildPlaceResult,
  ORIGIN,
} from '../../../../test/factories/location.factory';
import {
  buildTestApp,
  type TestApp,
} from '../../../../test/factories/services.factory';
import { StatusReply } from '../../../../test/fakes/fake-server';
import {
  enterText,
  pressButton,
  renderComponent,
} from '../../../../test/render';
import type { PlaceSearch } from '../../../core/api/api.types';
import { PlacePicker } from '../components/place-picker.component';

const FIELD_LABEL = 'Search for a place';
const PIN_LOCATION = { lat: 10, lng: 20 };
const handleSelect = jest.fn();

let app: TestApp;

beforeEach(async () => {
  handleSelect.mockClear();
  app = await buildTestApp();
  app.server.setReply('POST /places/search', ({ body }) => {
    const label = { '': 'Corner Shop', station: 'Central Station' }[
      (body as PlaceSearch).query
    ];
    return { places: label ? [buildPlaceResult({ label })] : [] };
  });
});

function renderPicker() {
  return renderComponent(
    <PlacePicker
      title="Home place"
      onSelect={handleSelect}
      onClose={jest.fn()}
    />,
    app,
  );
}

async function movePin() {
  await pressButton(/Choose on the map/);
  await act(async () =>
    app.adapters.mapRenders.at(-1)?.onPanEnd?.(PIN_LOCATION),
  );
}

describe('search', () => {
  it('suggests nearby places before any input', async () => {
    await renderPicker();

    expect(await screen.findByText('Corner Shop')).toBeOnTheScreen();
  });

  it('lists the nearest suggestion first', async () => {
    app.server.setReply('POST /places/search', {
      places: [
        buildPlaceResult({ label: 'Far Park', distanceM: 800 }),
        buildPlaceResult({ label: 'Near Park', distanceM: 60 }),
      ],
    });

    await renderPicker();

    const [firstLabel] = await screen.findAllByText(/^(Far|Near) Park$/);
    expect(firstLabel).toHaveTextContent('Near Park');
  });

  it('names the category of places that share a label', async () => {
    app.server.setReply('POST /places/search', {
      places: [
        buildPlaceResult({ category: 'park' }),
        buildPlaceResult({ ...PIN_LOCATION, category: 'busStop' }),
      ],
    });

    await renderPicker();

    expect(await screen.findByText(/^Bus stop · /)).toBeOnTheScreen();
  });

  it('sends the trimmed query and only the coordinates of the fix', async () => {
    await renderPicker();
    await screen.findByText('Corner Shop');

    await enterText(FIELD_LABEL, ' station ');

    await screen.findByText('Central Station');
    expect(app.server.getRequestBodies('POST /places/search').at(-1)).toEqual({
      query: 'station',
      referenceLocation: ORIGIN,
    });
  });

  it('selects a result without its category and distance', async () => {
    await renderPicker();
    await enterText(FIELD_LABEL, 'station');

    await pressButton(/Central Station/);

    expect(handleSelect).toHaveBeenCalledWith(buildPlace());
  });

  it('works without location permission', async () => {
    app.adapters.permissions.statuses.location = 'blocked';
    await renderPicker();

    await enterText(FIELD_LABEL, 'station');

    expect(await screen.findByText('Central Station')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderPicker();

    await enterText(FIELD_LABEL, 'zzzz');

    expect(await screen.findByText('No places found')).toBeOnTheScreen();
  });

  it('says when the phone is offline', async () => {
    app.server.isReachable = false;
    await renderPicker();

    await enterText(FIELD_LABEL, 'station');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('says when the server fails', async () => {
    app.server.setReply('POST /places/search', new StatusReply(500));
    await renderPicker();

    await enterText(FIELD_LABEL, 'station');

    expect(await screen.findByText("Search isn't working")).toBeOnTheScreen();
  });

  it('returns to the suggestions when cleared', async () => {
    await renderPicker();
    await enterText(FIELD_LABEL, 'station');
    await screen.findByText('Central Station');

    await pressButton('Clear search');

    expect(await screen.findByText('Corner Shop')).toBeOnTheScreen();
  });
});

describe('pin', () => {
  it('is named by the reverse lookup', async () => {
    app.server.setReply('POST /places/reverse', ({ body }) =>
      buildPlaceResult({ ...(body as object), label: '4 Mill Lane' }),
    );
    await renderPicker();
    await movePin();
    await screen.findByText('4 Mill Lane');

    await pressButton('Use this place');

    expect(handleSelect).toHaveBeenCalledWith(
      buildPlace({ ...PIN_LOCATION, label: '4 Mill Lane' }),
    );
  });

  it('is usable when the reverse lookup fails', async () => {
    await renderPicker();
    await movePin();

    await pressButton('Use this place');

    expect(handleSelect).toHaveBeenCalledWith({
      ...PIN_LOCATION,
      label: 'Dropped pin',
      formatted: '10.00000, 20.00000',
    });
  });

  it('cannot be confirmed before it has a location', async () => {
    app.adapters.permissions.statuses.location = 'blocked';
    await renderPicker();

    await pressButton(/Choose on the map/);

    expect(
      screen.getByRole('button', { name: 'Use this place' }),
    ).toBeDisabled();
  });

  it('is not offered in a build without a map', async () => {
    app.adapters.MapView = null;

    await renderPicker();

    expect(screen.queryByText('Choose on the map')).toBeNull();
  });
});
