import { useState } from "react";
import { ActivityIndicator } from "react-native";
import AppText from "../../components/kit/AppText";
import ListRow from "../../components/kit/ListRow";
import Notice from "../../components/kit/Notice";
import Screen from "../../components/kit/Screen";
import Section from "../../components/kit/Section";
import TextField from "../../components/kit/TextField";
import { colors } from "../../constants/theme";
import { useLocationSave } from "../../hooks/profile/useLocationSave";
import type { ScreenProps } from "../../types/navigation";
import { searchCities } from "../../util/searchCities";

const CAUSE_TITLES = {
  denied: "Location is off for Daylit.",
  unavailable: "We couldn't find your location.",
};

export default function CitySearchScreen({ route }: ScreenProps<"CitySearch">) {
  const { cause } = route.params;
  const { saveLocation, pendingLocation } = useLocationSave();
  const [query, setQuery] = useState("");
  const cities = searchCities(query);

  return (
    <Screen title="Your city">
      <Notice icon="location-outline" title={cause && CAUSE_TITLES[cause]}>
        {"Choose the nearest city, and we'll use its centre as your position."}
      </Notice>
      <TextField
        label="City"
        placeholder="Search by city or country"
        icon="search"
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      {cities.length > 0 && (
        <Section title="Cities">
          {cities.map(({ name, region, lat, lng }) => (
            <ListRow
              key={`${lat},${lng}`}
              label={name}
              description={region}
              disabled={pendingLocation !== null}
              accessory={
                pendingLocation?.lat === lat && pendingLocation.lng === lng ? (
                  <ActivityIndicator aria-label="Saving" color={colors.accent} />
                ) : undefined
              }
              onPress={() => saveLocation({ lat, lng, source: "city" })}
            />
          ))}
        </Section>
      )}
      {cities.length === 0 && query.trim() !== "" && (
        <Notice tone="waiting" icon="search" title="That city isn't on our list.">
          Try its English name, a larger city nearby, or your country.
        </Notice>
      )}
      <AppText variant="counter" color="muted" isCentered>
        City data from GeoNames, CC BY 4.0
      </AppText>
    </Screen>
  );
}
