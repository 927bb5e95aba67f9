import { Keyboard } from 'react-native';
import { create } from 'zustand';
import type { Icon } from './icon';

interface DialogText {
  title: string;
  message?: string;
}

export interface DialogOption<Value> {
  value: Value;
  label: string;
  icon?: Icon;
  danger?: boolean;
}

export interface Question extends DialogText {
  layout: 'buttons' | 'menu';
  options: readonly DialogOption<unknown>[];
  dismissLabel: string;
  answer: (value?: unknown) => void;
}

/** Open questions, of which the first is on screen. */
export const useQuestions = create<Question[]>(() => []);

function ask<Value>(
  question: Omit<Question, 'answer'> & { options: readonly DialogOption<Value>[] },
): Promise<Value | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const asked: Question = {
      ...question,
      answer: (value) => {
        useQuestions.setState((open) => open.filter((other) => other !== asked), true);
        resolve(value as Value | undefined);
      },
    };
    useQuestions.setState((open) => [...open, asked], true);
  });
}

interface Confirmation extends DialogText {
  action: string;
  cancel?: string;
  danger?: boolean;
}

interface Menu<Value> extends DialogText {
  options: readonly DialogOption<Value>[];
  cancel?: string;
}

/** The app's one dialog. React Native's `Alert` does nothing in a browser. */
export const dialog = {
  async confirm({ action, cancel = 'Cancel', danger, ...wording }: Confirmation): Promise<boolean> {
    const options = [{ value: true, label: action, danger }];
    return (await ask({ ...wording, layout: 'buttons', options, dismissLabel: cancel })) === true;
  },

  /** Gives the chosen value, or undefined if he chose none. */
  choose<const Value>({ cancel = 'Cancel', ...menu }: Menu<Value>): Promise<Value | undefined> {
    return ask<Value>({ ...menu, layout: 'menu', dismissLabel: cancel });
  },

  async tell(wording: DialogText): Promise<void> {
    await ask({ ...wording, layout: 'buttons', options: [], dismissLabel: 'OK' });
  },

  dismissAll(): void {
    useQuestions.getState().forEach((question) => question.answer());
  },
};
