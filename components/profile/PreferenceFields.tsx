import { useController, type Control } from "react-hook-form";
import { GENDER_LABELS } from "../../constants/labels";
import { DISTANCE_LIMITS_KM } from "../../domain/bands";
import type { ProfileDetails } from "../../domain/contract/profiles";
import { GENDERS, type Gender } from "../../domain/genders";
import { MAX_AGE, MIN_AGE } from "../../domain/limits";
import AppText from "../kit/AppText";
import ChipGroup from "../kit/ChipGroup";
import Field from "../kit/Field";
import Section from "../kit/Section";
import Slider from "../kit/Slider";

interface PreferenceFieldsProps {
  control: Control<ProfileDetails>;
}

export default function PreferenceFields({ control }: PreferenceFieldsProps) {
  const { field: genders, fieldState } = useController({ control, name: "interestedIn" });
  const { field: ageMin } = useController({ control, name: "ageMin" });
  const { field: ageMax } = useController({ control, name: "ageMax" });
  const { field: distance } = useController({ control, name: "maxDistanceKm" });

  function toggleGender(gender: Gender) {
    const others = genders.value.filter((selected) => selected !== gender);
    genders.onChange(genders.value.includes(gender) ? others : [...others, gender]);
  }

  return (
    <>
      <Section title="Who you'd like to meet">
        <AppText variant="help" color="muted">
          Nobody else sees these choices.
        </AppText>
      </Section>
      <ChipGroup
        label="Interested in"
        role="checkbox"
        values={GENDERS}
        getLabel={(value) => GENDER_LABELS[value].plural}
        selectedValues={genders.value}
        onPress={toggleGender}
        error={fieldState.error?.message}
      />
      <Field
        label="Age range"
        accessory={<AppText variant="bodyBold">{`${ageMin.value}–${ageMax.value}`}</AppText>}
      >
        <Slider
          min={MIN_AGE}
          max={MAX_AGE}
          lower={{ label: "Youngest age", value: ageMin.value, onChange: ageMin.onChange }}
          upper={{ label: "Oldest age", value: ageMax.value, onChange: ageMax.onChange }}
        />
      </Field>
      <Field
        label="Distance"
        accessory={<AppText variant="bodyBold">Up to {distance.value} km</AppText>}
      >
        <Slider
          min={0}
          max={DISTANCE_LIMITS_KM.length - 1}
          upper={{
            label: "Distance",
            value: DISTANCE_LIMITS_KM.indexOf(distance.value),
            valueText: `${distance.value} km`,
            onChange: (index) => distance.onChange(DISTANCE_LIMITS_KM[index]),
          }}
        />
      </Field>
    </>
  );
}
