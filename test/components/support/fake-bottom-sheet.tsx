const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

export const { BottomSheetFlatList, BottomSheetScrollView, BottomSheetTextInput } = libraryMock;

/** The library's mock leaves out the handle, which holds a sheet's title and Close button. */
export default class BottomSheet extends libraryMock.default {
  render() {
    const { handleComponent: Handle, children } = this.props;
    return (
      <>
        <Handle />
        {children}
      </>
    );
  }
}
