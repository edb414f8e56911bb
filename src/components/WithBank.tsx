import { useCallback, type ComponentType, type ReactNode } from 'react';
import { useLoad } from '../hooks/useLoad';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { Bank } from '../rules/bank/bank';
import type { StateCode } from '../rules/bank/states';
import { loadedBank } from '../services/banks';
import { openState, selectIsOpen } from '../stores/launch';
import { selectStateCode } from '../stores/settings';
import { Waiting } from './Waiting';

function Opening({ code }: { code: StateCode }): ReactNode {
  const dispatch = useAppDispatch();
  return <Waiting load={useLoad(useCallback(() => dispatch(openState(code)), [dispatch, code]))} />;
}

/** Renders its children once a state's questions and progress are loaded. */
export function WithBank({ code, children }: { code: StateCode; children: (bank: Bank) => ReactNode }): ReactNode {
  const open = useAppSelector((state) => selectIsOpen(state, code));
  return open ? children(loadedBank(code)!) : <Opening code={code} />;
}

export interface BankProps {
  bank: Bank;
}

/** Makes a screen of a component that needs the current state's bank. */
export const withCurrentBank = (Content: ComponentType<BankProps>): (() => ReactNode) =>
  function CurrentBank() {
    const code = useAppSelector(selectStateCode);
    return <WithBank code={code}>{(bank) => <Content key={code} bank={bank} />}</WithBank>;
  };
