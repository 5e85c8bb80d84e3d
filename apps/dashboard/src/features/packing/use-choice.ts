import { useSearchParams } from 'react-router';

/** A choice that is kept in the address, so that other pages can link to it. */
export function useChoice(name: string) {
  const [address, setAddress] = useSearchParams();
  const choose = (value: string) =>
    setAddress({ ...Object.fromEntries(address), [name]: value }, { replace: true });
  return [address.get(name) ?? '', choose] as const;
}
