import { useImperativeHandle, useState } from 'react';

/** Unlike the library's mock, this shows its content only while it is presented. */
export function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      // The library reports a dismissal after its animation.
      void Promise.resolve().then(onDismiss);
    },
  }));

  return isPresented ? children : null;
}
