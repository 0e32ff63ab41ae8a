import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { phoneMap } from '@/lib/map/phone-map';

const centre = { lat: 41.88, lng: -87.63 };
const pin = (id, north) => ({ ...centre, id, label: id, lat: centre.lat + north });

test('pins that are close together cluster, and come apart as the map zooms in', async () => {
  const [onSelect, onAreaChange] = [jest.fn(), jest.fn()];
  render(
    <phoneMap.PinMap
      focus={{ ...centre, latSpan: 0.2, lngSpan: 0.2 }}
      pins={[pin('Ember', 0), pin('Kiln', 0.001), pin('Tide', 0.002), pin('Far', 0.08)]}
      selectedId={null}
      userPosition={null}
      bottomInset={0}
      onSelect={onSelect}
      onAreaChange={onAreaChange}
    />,
  );
  const nativeMap = screen.root;
  fireEvent(nativeMap, 'mapReady');
  expect(await screen.findByLabelText('3 venues. Zoom in')).toBeTruthy();
  expect(screen.getByLabelText('Far')).toBeTruthy();
  expect(screen.queryByLabelText('Kiln')).toBeNull();

  const region = { latitude: 41.881, longitude: centre.lng, latitudeDelta: 0.003, longitudeDelta: 0.003 };
  fireEvent(nativeMap, 'regionChangeComplete', { nativeEvent: { region, isGesture: true } });
  expect(onAreaChange).toHaveBeenCalledWith({ lat: 41.881, lng: centre.lng, latSpan: 0.003, lngSpan: 0.003 });
  fireEvent.press(screen.getByLabelText('Kiln'), { nativeEvent: {} });
  expect(onSelect).toHaveBeenCalledWith('Kiln');
});
