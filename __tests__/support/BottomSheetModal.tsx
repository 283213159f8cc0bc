import { useImperativeHandle, useState } from 'react';

/** Unlike the library's mock, this shows its content only while it is presented. */
export function BottomSheetModal({ ref, children, onChange, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);

  // The library reports an opening or a dismissal after its animation.
  useImperativeHandle(ref, () => ({
    present() {
      setIsPresented(true);
      void Promise.resolve(0).then(onChange);
    },
    dismiss() {
      setIsPresented(false);
      void Promise.resolve().then(onDismiss);
    },
  }));

  return isPresented ? children : null;
}
