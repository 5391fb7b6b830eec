import { useState } from 'react';

import { useDevice } from '@/device';
import {
  type OrganizationDetail,
  useAddFavoriteMutation,
  useRemoveFavoriteMutation,
} from '@/services/generated';

import { useSignIn } from '../useSignIn';
import { useWrite } from '../useWrite';

interface FavoriteToggle {
  isFavorite: boolean;
  toggleFavorite: () => void;
}

/** Shows the user's choice at once, until the server's data confirms it or the write fails. */
export function useFavoriteToggle(organization: OrganizationDetail): FavoriteToggle {
  const { haptics } = useDevice();
  const { requireSignIn } = useSignIn();
  const runWrite = useWrite();
  const [addFavorite, addition] = useAddFavoriteMutation();
  const [removeFavorite, removal] = useRemoveFavoriteMutation();
  const [choice, setChoice] = useState<boolean | null>(null);
  const isSaving = addition.isLoading || removal.isLoading;
  const isFavorite = choice ?? organization.isFavorite;

  if (!isSaving && choice === organization.isFavorite) setChoice(null);

  async function saveChoice(value: boolean): Promise<void> {
    haptics.playSelection();
    setChoice(value);
    const sendChoice = value ? addFavorite : removeFavorite;
    const result = await runWrite(() => sendChoice({ organizationId: organization.id }).unwrap(), {
      resumesAfterSignIn: true,
    });
    if (!result.ok) setChoice(null);
  }

  return {
    isFavorite,
    toggleFavorite() {
      // Two writes in flight could reach the server in either order.
      if (!isSaving) requireSignIn(() => void saveChoice(!isFavorite));
    },
  };
}
