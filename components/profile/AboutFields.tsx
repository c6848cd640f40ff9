import { useController, type Control } from "react-hook-form";
import { GENDER_LABELS } from "../../constants/labels";
import type { ProfileDetails } from "../../domain/contract/profiles";
import { GENDERS } from "../../domain/genders";
import { MAX_BIO_LENGTH, MAX_DISPLAY_NAME_LENGTH } from "../../domain/limits";
import ChipGroup from "../kit/ChipGroup";
import TextField from "../kit/TextField";

interface AboutFieldsProps {
  control: Control<ProfileDetails>;
}

function useTextFieldProps(control: Control<ProfileDetails>, name: "displayName" | "bio") {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, onBlur, onChangeText: onChange, error: fieldState.error?.message };
}

export default function AboutFields({ control }: AboutFieldsProps) {
  const displayNameProps = useTextFieldProps(control, "displayName");
  const bioProps = useTextFieldProps(control, "bio");
  const gender = useController({ control, name: "gender" });

  return (
    <>
      <TextField
        label="Display name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        {...displayNameProps}
      />
      <TextField
        label="Bio"
        placeholder="What would a friend say about you?"
        multiline
        characterLimit={MAX_BIO_LENGTH}
        {...bioProps}
      />
      <ChipGroup
        label="Your gender"
        values={GENDERS}
        getLabel={(value) => GENDER_LABELS[value].singular}
        selectedValues={[gender.field.value]}
        onPress={gender.field.onChange}
        error={gender.fieldState.error?.message}
      />
    </>
  );
}
