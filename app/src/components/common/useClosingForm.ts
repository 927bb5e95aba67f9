import { useNavigation } from '@react-navigation/native';
import { toast } from './toast';
import { useDiscardGuard } from './useDiscardGuard';
import { useForm, type Form, type FormOptions } from '@/hooks/useForm';

/** The form of a screen that changes one thing: once it is accepted, the screen says `done` and closes. */
export function useClosingForm<Values extends object, Parsed>(
  done: string,
  options: FormOptions<Values, Parsed>,
): Form<Values> {
  const navigation = useNavigation();
  const form = useForm({
    ...options,
    submit: async (parsed: Parsed) => {
      await options.submit(parsed);
      toast(done);
      release();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const release = useDiscardGuard(form.dirty);
  return form;
}
