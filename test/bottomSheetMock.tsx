import { Portal, PortalProvider } from '@gorhom/portal';

const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

export const BottomSheetModalProvider = PortalProvider;

/** Renders through a portal, as the library does. Its own mock renders a sheet inside the screen. */
export class BottomSheetModal extends libraryMock.BottomSheetModal {
  render() {
    const { backdropComponent: Backdrop, children } = this.props;
    return (
      <Portal>
        <Backdrop />
        {children}
      </Portal>
    );
  }
}
