"""Generated keys, and a certificate chain with the structure of Apple's."""

import base64
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


def generate_key():
    return ec.generate_private_key(ec.SECP256R1())


def serialize_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def issue_certificate(name, key, issuer_name, issuer_key, oid=None):
    is_ca = oid != LEAF_OID
    now = datetime.now(UTC)
    builder = x509.CertificateBuilder(
        subject_name=x509.Name.from_rfc4514_string(f"CN={name}"),
        issuer_name=x509.Name.from_rfc4514_string(f"CN={issuer_name}"),
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=now - timedelta(days=1),
        not_valid_after=now + timedelta(days=1),
    ).add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    extensions = [
        x509.SubjectKeyIdentifier.from_public_key(key.public_key()),
        x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
        x509.KeyUsage(
            digital_signature=True,
            key_cert_sign=is_ca,
            crl_sign=is_ca,
            content_commitment=False,
            key_encipherment=False,
            data_encipherment=False,
            key_agreement=False,
            encipher_only=False,
            decipher_only=False,
        ),
    ]
    if oid:
        extensions.append(x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00"))
    for extension in extensions:
        builder = builder.add_extension(extension, critical=False)
    return builder.sign(issuer_key, hashes.SHA256()).public_bytes(Encoding.DER)


class CertificateChain:
    def __init__(self):
        root_key, ca_key, self.leaf_key = generate_key(), generate_key(), generate_key()
        self.root = issue_certificate("Root", root_key, "Root", root_key)
        self.certificates = [
            issue_certificate("Leaf", self.leaf_key, "Intermediate", ca_key, LEAF_OID),
            issue_certificate("Intermediate", ca_key, "Root", root_key, INTERMEDIATE_OID),
            self.root,
        ]

    def sign_payload(self, payload, key=None):
        x5c = [base64.b64encode(certificate).decode() for certificate in self.certificates]
        return jwt.encode(payload, key or self.leaf_key, algorithm="ES256", headers={"x5c": x5c})
