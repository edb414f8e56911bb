import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { deviceChanged } from '../stores/device';
import * as text from '../text';
import { IconButton } from './Button';
import { Notice } from './Notice';

const WORST_FIRST = ['unsaved', 'unreadable', 'newerData', 'damaged', 'nearlyFull'] as const;

/** Shows the worst trouble that storage has, if any. */
export function StorageNotice({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const dispatch = useAppDispatch();
  const trouble = useAppSelector(({ device }) => WORST_FIRST.find((kind) => device[kind]));
  if (!trouble) return null;
  return (
    <View style={style}>
      <Notice kind={trouble === 'unsaved' ? 'error' : 'warning'} message={text.trouble[trouble]}>
        <IconButton
          bare
          icon="close"
          label={text.trouble.dismiss}
          onPress={() => dispatch(deviceChanged({ [trouble]: false }))}
        />
      </Notice>
    </View>
  );
}
