import { useSanctionSearch } from "../../hooks/moderation/useSanctionSearch";
import Button from "../kit/Button";
import Notice from "../kit/Notice";
import Sheet from "../kit/Sheet";
import TextField from "../kit/TextField";
import CaseLink from "./CaseLink";

function SanctionSearchForm({ onOpenCase }: { onOpenCase: () => void }) {
  const search = useSanctionSearch();
  return (
    <>
      <TextField
        label="Their e-mail address"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={search.email}
        error={search.errorMessage}
        onChangeText={search.changeEmail}
        onSubmitEditing={search.submitForm}
      />
      <Button label="Search" isLoading={search.isSearching} onPress={search.submitForm} />
      {search.results?.length === 0 && <Notice>Nothing is in force for that address.</Notice>}
      {search.results?.map((report) => (
        <CaseLink key={report.id} report={report} onOpen={onOpenCase} />
      ))}
    </>
  );
}

export default function AppealSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet
      title="Look up an appeal"
      description="Find the cases behind a member's sanction, even if they have deleted their account."
      onClose={onClose}
    >
      <SanctionSearchForm onOpenCase={onClose} />
    </Sheet>
  );
}
