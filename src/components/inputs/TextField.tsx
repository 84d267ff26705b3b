import { clsx } from 'clsx';
import { useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { Field } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** A text input bound to one field of a react-hook-form form. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  secureTextEntry = false,
  ...inputProps
}: TextFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isTextRevealed, setIsTextRevealed] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur();
  };

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} isFocused={isFocused}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        secureTextEntry={secureTextEntry && !isTextRevealed}
        submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={clsx('min-w-0 flex-1 px-4 py-3', inputProps.multiline && 'min-h-24')}
        {...inputProps}
      />
      {secureTextEntry && (
        <IconButton
          icon={isTextRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isTextRevealed ? 'hidePassword' : 'showPassword')}
          color="textMuted"
          onPress={() => setIsTextRevealed(!isTextRevealed)}
        />
      )}
    </Field>
  );
}
