import { act, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform, ScrollView, TextInput } from 'react-native';
import { Sheet } from '.';
import { renderPart } from '../../testing';
import { toast } from '../services/toast';

const openSheet = () => renderPart(<Sheet visible title="Report" onClose={jest.fn()} />);

if (Platform.OS === 'android') {
  test('a toast shows once, in the window of the open sheet', async () => {
    await openSheet();
    act(() => void toast.error('Not sent'));
    await within(screen.UNSAFE_getByType(Modal)).findByText('Not sent');
    expect(screen.getAllByText('Not sent')).toHaveLength(1);
  });
} else {
  test.each([
    ['scrolls to a field that the keyboard would cover', 400, [[{ y: 232 }]]],
    ['leaves a field alone that is in view', 40, []],
  ])('it %s', async (_title, top, scrolls) => {
    await openSheet();
    const scroller = screen.UNSAFE_getByType(ScrollView);
    const scrollTo = jest.mocked(scroller.instance.scrollTo).mockClear();
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValueOnce({ measureLayout: (_within, tell) => tell(0, top, 350, 100) });
    scroller.props.onLayout({ nativeEvent: { layout: { height: 300 } } });
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
    expect(scrollTo.mock.calls).toEqual(scrolls);
  });
}
