import { useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { pageStyles } from './layout';

export interface SheetDialogHandle {
  setLeaving: (isLeaving: boolean) => void;
}

interface SheetDialogProps {
  ref: Ref<SheetDialogHandle>;
  title: string;
  children: ReactNode;
}

/** A sheet's content. It stays on show as the sheet slides away, when no tap or screen reader may reach it. */
export function SheetDialog({ ref, title, children }: SheetDialogProps): ReactElement {
  const [isLeaving, setLeaving] = useState(false);
  useImperativeHandle(ref, () => ({ setLeaving }), []);
  return (
    <View
      role="dialog"
      aria-modal={!isLeaving}
      aria-hidden={isLeaving}
      aria-label={title}
      style={pageStyles.fill}
    >
      {children}
      {isLeaving && <View style={pageStyles.sealed} onStartShouldSetResponder={() => true} />}
    </View>
  );
}
