import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/Field';
import type { Card, TypedField } from '@/domain/cards/card';
import { type CardEdits, cardEditsSchema } from '@/domain/cards/edits';
import { PhraseError } from '@/domain/cards/phrase';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';

import { editCard } from '../../services/editCard';

interface EditDialogProps {
  card: Card;
  title: string;
  fields: TypedField[];
  onClose: () => void;
}

/** Typing happens here and not in the sheet, so that the keyboard covers no field. */
export function EditDialog({ card, title, fields, onClose }: EditDialogProps): ReactElement {
  const { cards, common } = useCatalogue();
  const services = useServices();
  const [isLeaving, setLeaving] = useState(false);
  // As the card was on opening: what the server fills in meanwhile is no edit of the user's.
  const [opening] = useState<CardEdits>({
    phrase: card.phrase,
    reading: card.reading ?? '',
    translation: card.isWordByWord ? '' : card.translation,
    note: card.note ?? '',
  });
  const { control, handleSubmit, setError, formState } = useForm<CardEdits>({
    defaultValues: opening,
    resolver: zodResolver(cardEditsSchema),
  });
  const { isDirty, isSubmitting, errors } = formState;

  const save = handleSubmit(async (values) => {
    const changed = fields.filter((name) => values[name] !== opening[name]);
    try {
      const edits = Object.fromEntries(changed.map((name) => [name, values[name]]));
      if (changed.length > 0) await editCard(services, card.id, edits);
      onClose();
    } catch (error) {
      if (error instanceof PhraseError) setError('phrase', { message: error.fault });
      else setError('root', { message: common.saveFailed });
    }
  });
  const leave = (): void => (isDirty ? setLeaving(!isLeaving) : onClose());

  if (isLeaving) {
    return (
      <Dialog title={cards.discardQuestion} onDismiss={leave}>
        <Button label={cards.keepEditing} onPress={leave} />
        <Button tone="danger" label={cards.discard} onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog title={title} onDismiss={leave}>
      {fields.map((name) => (
        <Controller
          key={name}
          name={name}
          control={control}
          render={({ field, fieldState: { error } }) => (
            <Field
              label={cards.fields[name]}
              isLabelHidden={cards.fields[name] === title}
              lang={name === 'phrase' || name === 'reading' ? card.lang : undefined}
              value={field.value}
              onChangeText={field.onChange}
              error={error && cards.faults[error.message as keyof typeof cards.faults]}
              autoFocus={fields.length === 1}
              {...(name === 'note' || name === 'translation'
                ? {
                    multiline: true,
                    numberOfLines: name === 'note' ? 4 : 2,
                    textAlignVertical: 'top',
                  }
                : {
                    autoCapitalize: 'none',
                    autoCorrect: false,
                    onSubmitEditing: () => void save(),
                  })}
            />
          )}
        />
      ))}
      {!!errors.root?.message && <Banner tone="danger" text={errors.root.message} />}
      <Button label={common.save} isBusy={isSubmitting} onPress={() => void save()} />
      <Button tone="plain" label={common.cancel} onPress={leave} />
    </Dialog>
  );
}
