import type { ReactNode } from 'react';
import type { Bank } from '../../rules/bank/bank';
import { SUBJECTS, type Subject } from '../../rules/bank/topics';
import * as text from '../../text';
import { Options } from '../Options';

interface Props {
  bank: Bank;
  value: Subject | null;
  onChange: (subject: Subject | null) => void;
}

/** The topic filter: every subject that this bank has questions on. */
export const SubjectOptions = ({ bank, value, onChange }: Props): ReactNode => (
  <Options
    chips
    label={text.setup.topic}
    options={[null, ...SUBJECTS.filter((subject) => bank.facts.some((fact) => fact.subject === subject))]}
    value={value}
    nameOf={(subject) => (subject ? text.subjects[subject] : text.setup.allTopics)}
    onChange={onChange}
  />
);
