import { Button } from "components/Button";
import type { FieldProps } from "components/Field";
import { Footnote } from "components/Footnote";
import type { Search } from "hooks/Search/useSearch";
import { useOnline } from "hooks/useOnline";
import { QueryField } from "./QueryField";

interface Props extends Pick<
  FieldProps,
  "ref" | "label" | "placeholder" | "onFocus"
> {
  search: Search<unknown>;
}

export function SearchField({ search, ...field }: Props) {
  const online = useOnline();
  const submit = () => search.submit(search.text);
  return (
    <QueryField
      {...field}
      value={search.text}
      error={search.error}
      onChangeText={search.type}
      onSubmitEditing={submit}
      enterKeyHint="search"
      action={
        <Button
          title="Search"
          label={`Search ${field.label.toLowerCase()}`}
          disabled={!online}
          onPress={submit}
        />
      }
    />
  );
}

export function OfflineSearchNote() {
  return useOnline() ? null : <Footnote>Search needs a connection.</Footnote>;
}
