import { Button, FileButton, Group, Input } from '@mantine/core';
import { Images, Upload } from 'lucide-react';
import { type ReactNode, useRef, useState, useTransition } from 'react';
import { messageOf } from '../../data/errors.ts';
import { useWrite } from '../../data/use-write.ts';
import { Picture } from '../picture.tsx';
import { Gallery } from './gallery.tsx';
import { shrinkPhoto } from './shrink-photo.ts';

interface Props {
  value?: string | null;
  onChange: (picture: string | null) => void;
  /** What shows while there is none. */
  fallback?: string | null;
  error?: ReactNode;
}

/** A bundled picture or an uploaded photo. */
export function PictureInput({ value = null, onChange, fallback = null, error }: Props) {
  const upload = useWrite('uploadPhoto', { refresh: false });
  const [isSending, startSending] = useTransition();
  const [browsing, setBrowsing] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const forgetFile = useRef<() => void>(null);

  function choose(picture: string | null) {
    setBrowsing(false);
    setFailure(null);
    onChange(picture);
  }

  async function send(file: File | null) {
    if (!file) return;
    forgetFile.current?.();
    try {
      choose((await upload.send({ body: await shrinkPhoto(file) })).picture);
    } catch (cause) {
      setFailure(messageOf(cause));
    }
  }

  return (
    <Input.Wrapper label="Picture" labelElement="div" error={failure ?? error}>
      <Group gap="xs" mb={4} mod={{ uploading: isSending }}>
        <Picture picture={value ?? fallback} size={56} />
        <Button
          variant="default"
          leftSection={<Images />}
          aria-expanded={browsing}
          onClick={() => setBrowsing(!browsing)}
        >
          Choose
        </Button>
        <FileButton
          accept="image/jpeg,image/png,image/webp"
          onChange={(file) => startSending(() => send(file))}
          resetRef={forgetFile}
        >
          {(props) => (
            <Button {...props} variant="default" leftSection={<Upload />} loading={isSending}>
              Upload a photo
            </Button>
          )}
        </FileButton>
        {value && (
          <Button
            variant="subtle"
            color="gray"
            px="xs"
            aria-label="Clear the picture"
            onClick={() => choose(null)}
          >
            Clear
          </Button>
        )}
      </Group>
      {browsing && <Gallery onChoose={choose} />}
    </Input.Wrapper>
  );
}
